import { PageLayout, TabHeader } from '../../components';

const PoliceEventListPage = () => (
  <PageLayout>
    <TabHeader title="PoliceEventList" />
  </PageLayout>
);

export default PoliceEventListPage;
