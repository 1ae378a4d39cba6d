import { z } from 'zod';

import { instantSchema, type Instant } from '../time/civilDate';

export const WIDGET_KINDS = ['prayer', 'reading', 'listening'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** The native class names. Renaming one removes that widget from users' home screens. */
export const WIDGET_NAMES: Record<WidgetKind, string> = {
  prayer: 'PrayerWidget',
  reading: 'ReadingWidget',
  listening: 'ListeningWidget',
};

const colorSchema = z.templateLiteral(['#', z.string()]);

const widgetColorsSchema = z.object({
  backgroundStart: colorSchema,
  backgroundEnd: colorSchema,
  foreground: colorSchema,
  muted: colorSchema,
  accent: colorSchema,
  fill: colorSchema,
});

/** A fixed theme has the same colours under `light` and `dark`, which are the phone's schemes. */
const widgetAppearanceSchema = z.object({
  isRightToLeft: z.boolean(),
  light: widgetColorsSchema,
  dark: widgetColorsSchema,
});

// iOS stores this in a property list, which has no null. A field that does not apply is left out.
const widgetContentSchema = z.object({
  url: z.string(),
  title: z.string(),
  headline: z.string(),
  detail: z.string().optional(),
  note: z.string().optional(),
  /** From 0 to 1. */
  progress: z.number().min(0).max(1).optional(),
  countdownEnd: instantSchema.optional(),
  times: z.array(z.object({ name: z.string(), time: z.string(), isNext: z.boolean() })).optional(),
});

/** Each entry applies until the next one starts. The last applies indefinitely, so it holds nothing dated. */
const widgetEntrySchema = z.object({ startsAt: instantSchema, content: widgetContentSchema });

export const widgetSnapshotSchema = z.object({
  appearance: widgetAppearanceSchema,
  entries: z.array(widgetEntrySchema).min(1),
});

export type WidgetColors = z.infer<typeof widgetColorsSchema>;
export type WidgetAppearance = z.infer<typeof widgetAppearanceSchema>;
export type WidgetContent = z.infer<typeof widgetContentSchema>;
export type WidgetEntry = z.infer<typeof widgetEntrySchema>;
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

/** Returns the content that applies at `now`, or the first if the phone's clock was set back. */
export function selectContent(entries: readonly WidgetEntry[], now: Instant): WidgetContent {
  return (entries.findLast(({ startsAt }) => startsAt <= now) ?? entries[0]).content;
}

/** Returns all the text of a widget as one screen reader label. */
export function describeContent({ title, headline, detail, note, times = [] }: WidgetContent): string {
  const timeLabels = times.map(({ name, time }) => `${name} ${time}`);
  return [title, headline, detail, note, ...timeLabels].filter(Boolean).join(', ');
}
