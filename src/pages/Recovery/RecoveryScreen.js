import PropTypes from 'prop-types';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, PageLayout } from '../../components';
import { useContentPadding } from '../../hooks';

const RecoveryScreen = ({ icon, title, description, children }) => (
  <PageLayout hasOfflineBanner={false}>
    <ScrollView contentContainerStyle={[useContentPadding(), styles.content]}>
      <EmptyState icon={icon} color="warning" title={title} description={description}>
        {children}
      </EmptyState>
    </ScrollView>
  </PageLayout>
);

RecoveryScreen.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  description: PropTypes.string.isRequired,
  children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

export default RecoveryScreen;
