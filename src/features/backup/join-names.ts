export function joinNames(records: { name: string }[]): string {
  return records.map(record => record.name).join(', ');
}
