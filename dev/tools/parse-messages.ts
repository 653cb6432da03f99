import type { ParsedMessage } from '@/types/message';
import process from 'node:process';
import { json } from 'node:stream/consumers';
import * as z from 'zod/v3';
import { BUILT_IN_PROFILES, DEFAULT_PROFILE } from '@/lib/protocol/built-in-profiles';
import { parseMessage } from '@/lib/protocol/parser/parse-message';
import { redactPasswords } from '@/lib/protocol/redaction';
import { resolveAmbiguities } from '@/lib/protocol/reply-matching';
import { cleanText } from '@/lib/protocol/text-normalization';

const PROFILE_IDS = BUILT_IN_PROFILES.map(profile => profile.id);

const inputSchema = z.object({
  text: z.string(),
  profileId: z.string().refine(id => PROFILE_IDS.includes(id), `Must be one of ${PROFILE_IDS.join(', ')}`).optional(),
  password: z.string().min(1).nullable().default(null),
  zones: z.array(z.object({ code: z.string(), name: z.string() })).default([]),
});

type Result = Pick<ParsedMessage, 'type' | 'armState' | 'zoneCode' | 'outputs' | 'isRejection'> & { storedText: string };

/** Reads a text as the app does while no command is pending. */
function parseInput({ text, profileId, password, zones }: z.output<typeof inputSchema>): Result {
  const profile = BUILT_IN_PROFILES.find(candidate => candidate.id === profileId) ?? DEFAULT_PROFILE;
  const storedText = redactPasswords(cleanText(text), [password]);
  const message = parseMessage(storedText, { profile, panelName: '', zones });
  const { type, armState, zoneCode, outputs, isRejection } = resolveAmbiguities(message, { isHomeExpected: false, openCommands: [] });
  return { type, armState, zoneCode, outputs, isRejection, storedText };
}

async function runTool(): Promise<void> {
  const inputs = z.array(inputSchema).parse(await json(process.stdin));
  process.stdout.write(`${JSON.stringify(inputs.map(parseInput))}\n`);
}

runTool().catch((error: unknown) => {
  const cause = error instanceof z.ZodError ? error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('\n') : String(error);
  process.stderr.write(`Standard input must be a JSON array of { text, profileId, password, zones }.\n${cause}\n`);
  process.exitCode = 1;
});
