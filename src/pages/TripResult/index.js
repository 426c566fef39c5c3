import { PageLayout, TabHeader } from '../../components';

const TripResultPage = () => (
  <PageLayout>
    <TabHeader title="TripResult" />
  </PageLayout>
);

export default TripResultPage;
