import type { ReactNode } from 'react';
import { sql } from 'drizzle-orm';
import { View } from 'react-native';
import { Chip, Section } from '@/components/ui';
import { devDatabase } from '../dev-database';
import { restartApp } from './dev-phone-store';

const TIME_SKIPS = [
  { label: 'Skip 10 minutes', minuteCount: 10 },
  { label: 'Skip 12 hours', minuteCount: 12 * 60 },
  { label: 'Skip 30 days', minuteCount: 30 * 24 * 60 },
];

/** Moves every stored instant into the past, which has the same effect as waiting. */
async function skipTime(minuteCount: number): Promise<void> {
  const database = await devDatabase;
  const instantColumns = database.all<{ tableName: string; columnName: string }>(sql`
    SELECT tables.name AS tableName, columns.name AS columnName
    FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
    WHERE columns.name = 'at' OR columns.name GLOB '*At'
  `);
  for (const { tableName, columnName } of instantColumns) {
    const column = sql.identifier(columnName);
    database.run(sql`UPDATE ${sql.identifier(tableName)} SET ${column} = ${column} - ${minuteCount * 60_000}`);
  }
  restartApp();
}

export function TimeSection(): ReactNode {
  return (
    <Section title="Time" footnote="A command expires after 10 minutes, a state is stale after 12 hours, and the SIM warning appears after 30 days.">
      <View className="flex-row flex-wrap gap-2">
        {TIME_SKIPS.map(({ label, minuteCount }) => <Chip key={label} label={label} onPress={() => void skipTime(minuteCount)} />)}
        <Chip label="Restart app" onPress={restartApp} />
      </View>
    </Section>
  );
}
