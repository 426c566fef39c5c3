import { PageLayout, TabHeader } from '../../components';

const SourcesAndPrivacyPage = () => (
  <PageLayout>
    <TabHeader title="SourcesAndPrivacy" />
  </PageLayout>
);

export default SourcesAndPrivacyPage;
