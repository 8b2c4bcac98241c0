import { createTransport } from 'nodemailer';
import { defineJob, type Job } from './jobs';
import { transact, type Work } from './work';

/** Plain text only, so that nothing a user typed can become markup. */
export interface Letter {
  to: string;
  subject: string;
  text: string;
}

const LETTERS_PER_JOB = 25;

export const mailJob: Job<{ letters: Letter[] }> = defineJob('mail', async (services, { letters }) => {
  const { SMTP_URL, MAIL_FROM } = services.config;
  if (!SMTP_URL) return;
  const transport = createTransport(SMTP_URL);
  for (const letter of letters) {
    await transport.sendMail({ ...letter, from: MAIL_FROM }).catch((error: unknown) => {
      if (letters.length === 1) throw error;
      // Tried again by itself, so that the rest of its batch is not sent twice.
      return transact(services, (work) => mailJob.enqueue(work, { letters: [letter] }));
    });
  }
});

/** Sends mail once the transaction has committed. */
export async function postLetters(work: Work, letters: Letter[]): Promise<void> {
  for (let start = 0; start < letters.length; start += LETTERS_PER_JOB) {
    await mailJob.enqueue(work, { letters: letters.slice(start, start + LETTERS_PER_JOB) });
  }
}
