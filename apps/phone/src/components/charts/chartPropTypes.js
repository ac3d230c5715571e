import PropTypes from 'prop-types';

export const xTicksPropType = PropTypes.arrayOf(PropTypes.shape({
  value: PropTypes.number.isRequired,
  label: PropTypes.string.isRequired,
}));

export const chartPointPropType = PropTypes.shape({
  x: PropTypes.number.isRequired,
  y: PropTypes.number,
  title: PropTypes.string,
  caption: PropTypes.string,
});

export const chartScalePropType = PropTypes.shape({ x: PropTypes.func, y: PropTypes.func });

export const chartLayoutPropType = PropTypes.shape({
  width: PropTypes.number.isRequired,
  height: PropTypes.number.isRequired,
  padding: PropTypes.objectOf(PropTypes.number).isRequired,
  fontSize: PropTypes.number.isRequired,
  labelGap: PropTypes.number.isRequired,
  domain: PropTypes.objectOf(PropTypes.arrayOf(PropTypes.number)).isRequired,
  xTicks: xTicksPropType.isRequired,
  yTicks: PropTypes.arrayOf(PropTypes.number).isRequired,
  scaleX: PropTypes.func.isRequired,
  scaleY: PropTypes.func.isRequired,
});
