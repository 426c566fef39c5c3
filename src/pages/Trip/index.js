import { PageLayout, TabHeader } from '../../components';

const TripPage = () => (
  <PageLayout>
    <TabHeader title="Trip" />
  </PageLayout>
);

export default TripPage;
