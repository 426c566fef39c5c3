import { PageLayout, TabHeader } from '../../components';

const WeatherPage = () => (
  <PageLayout>
    <TabHeader title="Weather" />
  </PageLayout>
);

export default WeatherPage;
