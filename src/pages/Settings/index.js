import { PageLayout, TabHeader } from '../../components';

const SettingsPage = () => (
  <PageLayout>
    <TabHeader title="Settings" />
  </PageLayout>
);

export default SettingsPage;
