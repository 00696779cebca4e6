/** Returns an iCalendar file with one VEVENT for each list of property lines in `events`. */
export function formatCalendar(...events: string[][]): string {
  const eventLines = events.flatMap((properties) => ['BEGIN:VEVENT', ...properties, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...eventLines, 'END:VCALENDAR', ''].join('\r\n');
}
