// One choice of a segmented control, select field or chip row.
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  badge?: string;
}
