import { expect, test } from 'vitest';
import { markQuiz } from './quiz';

const quiz = Array.from({ length: 3 }, () => ({ q: 'Which?', options: ['This', 'That'], answer: 0 }));

test('the pass mark is compared with the unrounded score', () => {
  expect(markQuiz({ quiz, passMark: 67 }, [0, 0, 1])).toEqual({ correct: 2, score: 66, passed: false });
  expect(markQuiz({ quiz, passMark: 66 }, [0, 0, 1]).passed).toBe(true);
  expect(markQuiz({ quiz, passMark: 100 }, [0, 0, 0]).passed).toBe(true);
});

test.each([[[0, 0]], [[0, 0, 0, 0]], [[0, 0, 2]]])('the answers %j do not fit the quiz', (answers) => {
  expect(() => markQuiz({ quiz, passMark: 70 }, answers)).toThrow('each of the 3 questions');
});
