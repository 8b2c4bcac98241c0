import { backup } from './backup';
import type { Command } from './command';
import { photoAccuracy } from './photo-accuracy';
import { resetPassword } from './reset-password';
import { restore } from './restore';
import { serve } from './serve';

export const COMMANDS: Record<string, Command> = {
  serve,
  backup,
  restore,
  'reset-password': resetPassword,
  'photo-accuracy': photoAccuracy,
};
