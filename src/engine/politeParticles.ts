import { memoize } from './memoize';

/**
 * Women end a statement with ค่ะ and a question with คะ. Both are typed `ka`, and the question word
 * can be too far back for a bigram to see, so each hypothesis tracks whether its clause asks.
 */
const QUESTION_WORD_PATTERN =
  /^(กี่|ทำไม|ใคร$|ไร$|ไง$|ป่าว$|ป่ะ$|ไหม$|มั้ย$|เหรอ$|หรอ$|หรือ$)|(ไหน|อะไร|ไหร่|เท่าไร|เมื่อไร|อย่างไร|ยังไง|ใช่ไหม|ได้ไหม|(หรือ|รึ)(เปล่า|ยัง))$/;
const CLAUSE_END_WORDS = new Set(['ค่ะ', 'คะ', 'นะคะ', 'ครับ', 'คับ']);
/** After a question word, these make it indefinite: อะไรก็ได้ is "anything". */
const INDEFINITE_WORDS = new Set(['ก็', 'ก็ได้', 'เลย']);
/** Before a question word, so does a negation: ไม่ได้ไปไหน is "went nowhere". */
const NEGATION_PREFIX = 'ไม่';

const STATEMENT_PARTICLE_IN_QUESTION_COST = 260;
/** Lower, because คะ also follows นะ, สิ and names. */
const QUESTION_PARTICLE_IN_STATEMENT_COST = 60;

export type ClauseType = 'statement' | 'negation' | 'question';

/** The clause type that `thai` signals; `none` for most words. */
const getSignal = memoize((thai: string): ClauseType | 'none' => {
  if (CLAUSE_END_WORDS.has(thai) || INDEFINITE_WORDS.has(thai)) {
    return 'statement';
  }
  if (thai.startsWith(NEGATION_PREFIX)) {
    return 'negation';
  }
  return QUESTION_WORD_PATTERN.test(thai) ? 'question' : 'none';
});

export function getClauseTypeAfter(clauseType: ClauseType, thai: string): ClauseType {
  const signal = getSignal(thai);
  const changesType = signal === 'statement' || (signal !== 'none' && clauseType === 'statement');
  return changesType ? signal : clauseType;
}

/** Penalizes the particle that does not suit the clause. Zero for every other word. */
export function getParticleCost(clauseType: ClauseType, thai: string): number {
  if (clauseType === 'question') {
    return thai === 'ค่ะ' ? STATEMENT_PARTICLE_IN_QUESTION_COST : 0;
  }
  return thai === 'คะ' ? QUESTION_PARTICLE_IN_STATEMENT_COST : 0;
}
