/** In the order of the table. */
const METRIC_NAMES = [
  'Syllabus F1',
  'Syllabus precision',
  'Syllabus recall',
  'Item type accuracy',
  'Due time accuracy',
  'Weight accuracy',
  'Key-term recall',
  'Cards per key term',
  'Tutor accuracy',
  'Tutor abstention',
  'Failed requests',
] as const;

type MetricName = (typeof METRIC_NAMES)[number];

/** Collects the samples whose means are the metrics. */
export class Report {
  private readonly samplesByMetric = new Map<MetricName, number[]>();

  addSamples(metric: MetricName, samples: (number | boolean)[]): void {
    this.samplesByMetric.set(metric, [
      ...(this.samplesByMetric.get(metric) ?? []),
      ...samples.map(Number),
    ]);
  }

  /** Returns a Markdown table of the metrics that have samples. */
  formatTable(): string {
    const rows = METRIC_NAMES.flatMap((metric) => {
      const samples = this.samplesByMetric.get(metric) ?? [];
      if (samples.length === 0) return [];
      const mean = samples.reduce((sum, sample) => sum + sample) / samples.length;
      return `| ${metric} | ${mean.toFixed(3)} | ${samples.length} |`;
    });
    return ['| Metric | Mean | Samples |', '|---|---|---|', ...rows].join('\n');
  }
}
