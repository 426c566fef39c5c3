import { PageLayout, TabHeader } from '../../components';

const TripMapPage = () => (
  <PageLayout>
    <TabHeader title="TripMap" />
  </PageLayout>
);

export default TripMapPage;
