import { PageLayout, TabHeader } from '../../components';

const TripPlaceSearchPage = () => (
  <PageLayout>
    <TabHeader title="TripPlaceSearch" />
  </PageLayout>
);

export default TripPlaceSearchPage;
