import {StatusBadge} from 'components/StatusBadge';

/** `label` comes from `formatCoverage`. */
export function CoverageBadge({label}: {label: string}) {
  return (
    <StatusBadge icon="layers-triple-outline" tone="highlight" label={label} />
  );
}
