import { object } from 'yup';
import { HQ, MANAGERS, ROLES } from '../accounts/roles';
import { endpoint, type Listing } from '../core/endpoint';
import {
  actionStamp,
  createStamp,
  editStamp,
  flag,
  listOf,
  longText,
  oneOf,
  pageQuery,
  recordId,
  shortText,
  wholeNumber,
} from '../core/fields';
import { MODULE_KINDS } from './records';
import type { Attempt, Course, Curriculum, Learner, Progress, ShownModule } from './records';

export const TRAINING_LIMITS = { questions: 50, options: 8, curriculumModules: 200 } as const;

const TITLE_NEEDED = 'Enter the title of the module';
const QUESTION_NEEDED = 'Add at least one question';
const OPTIONS_NEEDED = 'Give at least two options';
const ANSWER_NEEDED = 'Choose the right answer';
export const VIDEO_NEEDED = 'Upload a video';

const questionSchema = object({
  q: shortText().required('Enter the question'),
  options: listOf(shortText().required('Fill in every option'), TRAINING_LIMITS.options, 'options')
    .min(2, OPTIONS_NEEDED)
    .required(OPTIONS_NEEDED),
  answer: wholeNumber(0, TRAINING_LIMITS.options - 1)
    .min(0, ANSWER_NEEDED)
    .required(ANSWER_NEEDED)
    .test('an-option', ANSWER_NEEDED, (answer, { parent }) => answer < (parent.options?.length ?? 0)),
});

const moduleFields = {
  title: shortText().min(1, TITLE_NEEDED),
  kind: oneOf(MODULE_KINDS),
  videoKey: recordId().nullable(),
  body: longText().nullable(),
  quiz: listOf(questionSchema.required(), TRAINING_LIMITS.questions, 'questions').min(1, QUESTION_NEEDED),
  passMark: wholeNumber(0, 100),
};

export const moduleSchema = object({
  ...moduleFields,
  title: moduleFields.title.required(TITLE_NEEDED),
  kind: moduleFields.kind.required('Choose theory or video'),
  videoKey: moduleFields.videoKey.when('kind', { is: 'video', then: (key) => key.required(VIDEO_NEEDED) }),
  quiz: moduleFields.quiz.required(QUESTION_NEEDED),
  passMark: moduleFields.passMark.required('Enter a pass mark from 0 to 100'),
});

const moduleIdList = listOf(recordId().required(), TRAINING_LIMITS.curriculumModules, 'modules');
export const curriculumSchema = object({
  role: oneOf(ROLES).required('Choose a role'),
  moduleIds: moduleIdList.required('List the modules'),
});

const topics = ['training'] as const;

export const moduleApi = {
  list: endpoint<Listing<ShownModule>>()({
    method: 'GET',
    path: '/training-modules',
    summary: 'List training modules; only HQ receives the answers',
    allow: ROLES,
    topics,
    query: object({ ...pageQuery, archived: flag() }),
  }),
  read: endpoint<ShownModule>()({
    method: 'GET',
    path: '/training-modules/:id',
    summary: 'Read a training module; only HQ receives the answers',
    allow: ROLES,
    topics,
  }),
  create: endpoint<ShownModule>()({
    method: 'POST',
    path: '/training-modules',
    summary: 'Add a training module',
    allow: HQ,
    topics,
    body: moduleSchema.shape(createStamp),
  }),
  edit: endpoint<ShownModule>()({
    method: 'PATCH',
    path: '/training-modules/:id',
    summary: 'Edit, archive or restore a training module',
    allow: HQ,
    topics,
    body: object({ ...moduleFields, ...editStamp, archived: flag() }),
  }),
  begin: endpoint<Progress>()({
    method: 'POST',
    path: '/training-modules/:id/start',
    summary: 'Record that you have opened a module',
    allow: ROLES,
    topics,
    body: object(actionStamp),
  }),
  attempt: endpoint<Attempt>()({
    method: 'POST',
    path: '/training-modules/:id/attempts',
    summary: 'Have a quiz marked; each answer is the index of an option',
    allow: ROLES,
    topics,
    body: object({
      ...actionStamp,
      answers: listOf(
        wholeNumber(0, TRAINING_LIMITS.options - 1).required('Answer every question'),
        TRAINING_LIMITS.questions,
        'answers',
      ).required('Answer every question'),
    }),
  }),
};

export const curriculumApi = {
  list: endpoint<Listing<Curriculum>>()({
    method: 'GET',
    path: '/curricula',
    summary: 'List the curricula, at most one for each role',
    allow: ROLES,
    topics,
    query: object({ ...pageQuery, role: oneOf(ROLES) }),
  }),
  read: endpoint<Curriculum>()({
    method: 'GET',
    path: '/curricula/:id',
    summary: 'Read a curriculum',
    allow: ROLES,
    topics,
  }),
  create: endpoint<Curriculum>()({
    method: 'POST',
    path: '/curricula',
    summary: 'Give a role its curriculum',
    allow: HQ,
    topics,
    body: curriculumSchema.shape(createStamp),
  }),
  edit: endpoint<Curriculum>()({
    method: 'PATCH',
    path: '/curricula/:id',
    summary: 'Change the modules of a curriculum or their order',
    allow: HQ,
    topics,
    body: object({ ...editStamp, moduleIds: moduleIdList }),
  }),
};

export const learnerApi = {
  list: endpoint<Listing<Learner>>()({
    method: 'GET',
    path: '/learners',
    summary: 'List the people whose role has a curriculum, with their progress',
    allow: MANAGERS,
    topics: ['training', 'people'],
    query: object({ ...pageQuery, branchId: recordId() }),
  }),
  course: endpoint<Course>()({
    method: 'GET',
    path: '/learners/:id',
    summary: "Read a person's curriculum with their progress in each module",
    allow: ROLES,
    topics: ['training', 'people'],
  }),
};
