/** metric is 'score', 'consistency' or one of COACHED_MEASUREMENTS. */
export function formatMetricName(metric, t) {
  return t([`trends:metric.${metric}`, `terms:measurement.${metric}`]);
}
