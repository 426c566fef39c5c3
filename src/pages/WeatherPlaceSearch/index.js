import { PageLayout, TabHeader } from '../../components';

const WeatherPlaceSearchPage = () => (
  <PageLayout>
    <TabHeader title="WeatherPlaceSearch" />
  </PageLayout>
);

export default WeatherPlaceSearchPage;
