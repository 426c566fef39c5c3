import PropTypes from 'prop-types';
import { Component } from 'react';

import RenderFailure from './RenderFailure';

class ErrorBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = { hasError: false };
  }

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { children } = this.props;
    const { hasError } = this.state;
    return hasError ? (
      <RenderFailure onReset={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}

ErrorBoundary.propTypes = { children: PropTypes.node.isRequired };

export default ErrorBoundary;
