import { readEvaluationSets } from '../../scripts/evaluation/evaluationSets';
import { computeScores, evaluateRow } from '../../scripts/evaluation/scoring';
import { createUnlockedKeyboard, typeLine } from '../../scripts/evaluation/typeLine';
import { readLexiconFile } from '../../scripts/lexicon/lexiconFile';

const lexicon = readLexiconFile();

const EXAMPLES_BY_CLASS = {
  'particles and chat words': {
    chaika: 'ใช่ค่ะ',
    painaika: 'ไปไหนคะ',
    keemonglaewka: 'กี่โมงแล้วคะ',
    mungyunai: 'มึงอยู่ไหน',
    fundeena: 'ฝันดีนะ',
    lerknganyung: 'เลิกงานยัง',
  },
  'ไม่, ไหม and ใหม่': {
    prungneewangmai: 'พรุ่งนี้ว่างไหม',
    prungneemaiwang: 'พรุ่งนี้ไม่ว่าง',
    suerotmai: 'ซื้อรถใหม่',
  },
  abbreviations: { kb: 'ครับ', daikb: 'ได้ครับ', bkk: 'กรุงเทพ' },
  'spelling by ear': {
    kawpkun: 'ขอบคุณ',
    pommykowjai: 'ผมไม่เข้าใจ',
    cowpatguy: 'ข้าวผัดไก่',
    aloymak: 'อร่อยมาก',
    tamai: 'ทำไม',
  },
  'spelling by the Thai letters': { sawasdee: 'สวัสดี', sawaddee: 'สวัสดี', mhod: 'หมด' },
  English: {
    rorapproveyoo: 'รอ approve อยู่',
    'i can see you tomorrow': 'i can see you tomorrow ',
    "it's ok": "it's ok ",
    'meet me at 5pm': 'meet me at 5pm ',
    '10am': '10am ',
  },
  'numbers as context': { jerkan5mong: 'เจอกัน5โมง', eek10natee: 'อีก10นาที' },
  'repetition and stretching': { makmak: 'มากๆ', nanachat: 'นานาชาติ', makkkk: 'มากกกก' },
  names: {
    peeploy: 'พี่พลอย',
    kanyarat: 'กัญญารัตน์',
    suvarnabhumi: 'สุวรรณภูมิ',
    nakhonratchasima: 'นครราชสีมา',
    japan: 'ญี่ปุ่น',
    starbucks: 'สตาร์บัคส์',
  },
  'everyday words that are also spelled like names': { nam: 'น้ำ', pai: 'ไป', kin: 'กิน' },
};

describe.each(Object.entries(EXAMPLES_BY_CLASS))('%s', (_inputClass, examples) => {
  test.each(Object.entries(examples))('"%s" gives "%s"', (typed, expected) => {
    expect(typeLine(createUnlockedKeyboard(lexicon), typed).fieldText).toBe(expected);
  });
});

test.each([
  ['cake', 'เค้ก'],
  ['approve', 'แอพพรูฟ'],
])('the loanword "%s" is offered in both scripts', (typed, thai) => {
  const { candidates } = typeLine(createUnlockedKeyboard(lexicon), typed);

  expect(candidates).toEqual(expect.arrayContaining([typed, thai]));
});

test('the English guess is never profane', () => {
  expect(typeLine(createUnlockedKeyboard(lexicon), 'fukcing').candidates).not.toContain('fucking');
});

test.each([
  ['messages', 'without spaces', 90],
  ['messages', 'with spaces', 90],
  ['english', 'with spaces', 94],
] as const)('the %s set typed %s scores at least %i percent', (name, mode, minTop1) => {
  const { rows } = readEvaluationSets(__dirname).find((set) => set.name === name)!;

  const results = rows.map((row) => evaluateRow(createUnlockedKeyboard(lexicon), row, mode));

  expect(computeScores(results).top1).toBeGreaterThanOrEqual(minTop1);
});
