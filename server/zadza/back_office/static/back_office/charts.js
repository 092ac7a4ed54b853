// A canvas ignores CSS, so this gives each chart's labels the text colour of the current theme.
Chart.register({
  id: 'themeLabels',
  beforeUpdate({ canvas, options }) {
    const color = getComputedStyle(canvas).getPropertyValue('--text-secondary');
    options.plugins.legend.labels.color = color;
    options.scales.x.ticks.color = color;
    options.scales.y.ticks.color = color;
  },
});
