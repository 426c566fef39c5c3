import { PageLayout, TabHeader } from '../../components';

const WeatherPlaceListPage = () => (
  <PageLayout>
    <TabHeader title="WeatherPlaceList" />
  </PageLayout>
);

export default WeatherPlaceListPage;
