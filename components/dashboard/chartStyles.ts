export const CHART_ANIMATION = { type: 'timing', duration: 600 } as const;

/** Labels are native text beside each chart, so the charts draw no axes. */
export const HIDDEN_AXES = { xAxis: { lineWidth: 0 }, yAxis: [{ lineWidth: 0 }], frame: { lineWidth: 0 } };
