// JSON.parse for stored text, whose damage the schema check that follows reports.
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
