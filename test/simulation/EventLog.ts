export type EventCategory = 'action' | 'fault' | 'request' | 'verdict';

/** Occurrences by "category: name". */
export type EventCounts = Record<string, number>;

export class EventLog {
  readonly counts: EventCounts = {};
  readonly lines: string[] = [];

  countEvent(category: EventCategory, name: string, detail = ''): void {
    const key = `${category}: ${name}`;
    this.counts[key] = (this.counts[key] ?? 0) + 1;
    this.lines.push(`${key} ${detail}`);
  }
}
