import { DAILY_WORD_LIMIT } from '../plan/usage';
import type { Language } from './language';

const ENGLISH_TEXT = {
  spaceLabels: { idle: 'Pimdai', composing: 'select', english: 'English', plain: 'space' },
  returnLabels: {
    default: 'return',
    continue: 'continue',
    done: 'done',
    emergencyCall: 'call',
    go: 'go',
    join: 'join',
    next: 'next',
    route: 'route',
    search: 'search',
    send: 'send',
  },
  tabLabel: 'tab',
  cancelLabel: 'Cancel',
  hint: 'Type Thai the way it sounds',
  banners: {
    limitReached: `Today's ${DAILY_WORD_LIMIT} free Thai words are used. Unlock in the app.`,
    openAppManually: 'Open Pimdai from your Home Screen to unlock.',
  },
  notices: {
    fullAccess: 'Turn on full access to use your free week.',
    dictionaryUnavailable: 'Thai dictionary unavailable – reopen the app',
  },
  accessibility: {
    backspace: 'Delete',
    capsLock: 'Caps lock',
    dismiss: 'Hide keyboard',
    englishMode: 'English typing',
    globe: 'Next keyboard',
    shift: 'Shift',
    space: 'Space',
    tab: 'Tab',
    thaiDigits: 'Thai digits',
    letters: 'Letters',
    numbers: 'Numbers',
    symbols: 'Symbols',
    showGrid: 'More words',
    hideGrid: 'Back to the keys',
    editSegments: 'Change one word',
    preview: 'Keyboard preview',
    describeRawText: (rawText: string): string => `Keep ${rawText}`,
    describeConfirmation: (resultText: string): string => `Insert ${resultText}`,
  },
};

export type KeyboardText = typeof ENGLISH_TEXT;

const THAI_TEXT: KeyboardText = {
  spaceLabels: { idle: 'พิมพ์ได้', composing: 'เลือก', english: 'อังกฤษ', plain: 'วรรค' },
  returnLabels: {
    default: 'รีเทิร์น',
    continue: 'ต่อไป',
    done: 'เสร็จ',
    emergencyCall: 'โทร',
    go: 'ไป',
    join: 'เข้าร่วม',
    next: 'ถัดไป',
    route: 'เส้นทาง',
    search: 'ค้นหา',
    send: 'ส่ง',
  },
  tabLabel: 'แท็บ',
  cancelLabel: 'ยกเลิก',
  hint: 'พิมพ์ไทยตามเสียงได้เลย',
  banners: {
    // Thai wraps between any two words, so these name their own line break.
    limitReached: `วันนี้ใช้ฟรีครบ ${DAILY_WORD_LIMIT} คำแล้ว\nปลดล็อกได้ในแอป`,
    openAppManually: 'เปิดแอป Pimdai\nเพื่อปลดล็อก',
  },
  notices: {
    fullAccess: 'เปิดการเข้าถึงแบบเต็มเพื่อใช้ฟรี 1 สัปดาห์',
    dictionaryUnavailable: 'พจนานุกรมไทยไม่พร้อมใช้งาน – เปิดแอปอีกครั้ง',
  },
  accessibility: {
    backspace: 'ลบ',
    capsLock: 'ล็อกตัวพิมพ์ใหญ่',
    dismiss: 'ซ่อนแป้นพิมพ์',
    englishMode: 'พิมพ์ภาษาอังกฤษ',
    globe: 'แป้นพิมพ์ถัดไป',
    shift: 'ชิฟต์',
    space: 'เว้นวรรค',
    tab: 'แท็บ',
    thaiDigits: 'เลขไทย',
    letters: 'ตัวอักษร',
    numbers: 'ตัวเลข',
    symbols: 'สัญลักษณ์',
    showGrid: 'ดูคำเพิ่มเติม',
    hideGrid: 'กลับไปที่แป้นพิมพ์',
    editSegments: 'แก้ทีละคำ',
    preview: 'ตัวอย่างแป้นพิมพ์',
    describeRawText: (rawText) => `ใช้ ${rawText} ตามที่พิมพ์`,
    describeConfirmation: (resultText) => `ใส่ ${resultText}`,
  },
};

export const KEYBOARD_TEXT: Readonly<Record<Language, KeyboardText>> = {
  en: ENGLISH_TEXT,
  th: THAI_TEXT,
};
