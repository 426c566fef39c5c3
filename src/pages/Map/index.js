import { PageLayout, TabHeader } from '../../components';

const MapPage = () => (
  <PageLayout>
    <TabHeader title="Map" />
  </PageLayout>
);

export default MapPage;
