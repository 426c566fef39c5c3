import PropTypes from 'prop-types';

export const NEWS_SCOPES = ['local', 'national', 'international'];

export const scopePropType = PropTypes.oneOf(NEWS_SCOPES);
