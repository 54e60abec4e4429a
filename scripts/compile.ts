import { compileKeyboardScript } from './keyboardScript/compileKeyboardScript';
import { compileLexicon } from './lexicon/compileLexicon';
import { runCommand } from './runCommand';

runCommand(async () => {
  compileLexicon();
  await compileKeyboardScript();
});
