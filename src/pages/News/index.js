import { PageLayout, TabHeader } from '../../components';

const NewsPage = () => (
  <PageLayout>
    <TabHeader title="News" />
  </PageLayout>
);

export default NewsPage;
