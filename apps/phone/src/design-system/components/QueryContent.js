import PropTypes from 'prop-types';
import ErrorState from './ErrorState.js';
import Skeleton from './Skeleton.js';

/** Renders children(query.data), or a skeleton or an error with retry while there is no data. */
export default function QueryContent({ query, skeletonHeights = undefined, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  return <Skeleton heights={skeletonHeights} />;
}

QueryContent.propTypes = {
  query: PropTypes.shape({
    data: PropTypes.oneOfType([
      PropTypes.object, PropTypes.array, PropTypes.string, PropTypes.number,
    ]),
    isError: PropTypes.bool.isRequired,
    refetch: PropTypes.func.isRequired,
  }).isRequired,
  skeletonHeights: PropTypes.arrayOf(PropTypes.number),
  children: PropTypes.func.isRequired,
};
