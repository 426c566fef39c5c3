import { PageLayout, TabHeader } from '../../components';

const WarningDetailPage = () => (
  <PageLayout>
    <TabHeader title="WarningDetail" />
  </PageLayout>
);

export default WarningDetailPage;
