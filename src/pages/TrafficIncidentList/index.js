import { PageLayout, TabHeader } from '../../components';

const TrafficIncidentListPage = () => (
  <PageLayout>
    <TabHeader title="TrafficIncidentList" />
  </PageLayout>
);

export default TrafficIncidentListPage;
