import { parsePlanRequests } from './planRequests';

const joined = '2027-01-04';
const parseText = (text) => parsePlanRequests(Buffer.from(text));
const parseEntries = (entries) => parseText(JSON.stringify(entries, null, 2));

it('gives missing answers their defaults', () => {
  expect(parseEntries([{ joined }])[0].answers).toMatchObject({
    goals: ['buildMuscle'],
    level: 'beginner',
    equipment: [],
    minutesPerDay: 20,
    trainingDays: { mon: null, wed: null, fri: null },
    limits: [],
  });
});

it('accepts a byte-order mark and CRLF line endings', () => {
  expect(parseText(`\uFEFF[\r\n{"joined": "${joined}"}\r\n]\r\n`)).toEqual(parseEntries([{ joined }]));
});

it.each([
  ['', 'FILE is not valid UTF-8 JSON'],
  ['{}', 'FILE must hold a JSON array'],
  ['[null]', 'Entry 1: Expected object, received null'],
  ['[{}]', 'Entry 1, field joined: Required'],
  ['[{"joined": "04/01/2027"}]', 'field joined: Expected a date as YYYY-MM-DD, received "04/01/2027"'],
  ['[{"joined": "0027-01-04"}]', 'field joined: Expected a year from 2000 to 2099'],
])('rejects the file %j', (text, message) => {
  expect(() => parseText(text)).toThrow(message);
});

it.each([
  [{ trainingDays: { tuesday: 20 } }, "answers.trainingDays.tuesday: Invalid enum value. Expected 'mon'"],
  [{ trainingDays: { tue: 5 } }, 'answers.trainingDays.tue: Number must be greater than or equal to 10'],
  [{ trainingDays: {} }, 'answers.trainingDays: Choose at least one day.'],
  [{ limits: ['knees', 'ankles'] }, 'answers.limits.1: Invalid enum value'],
  [{ minutes: 20 }, "answers: Unrecognized key(s) in object: 'minutes'"],
  [{ pregnancyStatus: 'pregnant', dueDate: '2027-02-30' }, 'answers.dueDate: Expected a date as YYYY-MM-DD'],
  [
    { pregnancyStatus: 'pregnant', dueDate: '2028-06-01' },
    'answers.dueDate: Must be within 42 weeks of joined',
  ],
  [{ dueDate: '2027-06-01' }, 'answers.dueDate: Requires pregnancyStatus "pregnant"'],
  [{ hadCaesarean: true }, 'answers.hadCaesarean: Requires pregnancyStatus "postnatal"'],
  [{ pregnancyStatus: 'postnatal', birthDate: '2027-01-05' }, 'answers.birthDate: Must not be after joined'],
])('names the entry and the field of the answers %j', (answers, message) => {
  expect(() => parseEntries([{ joined }, { joined, answers }])).toThrow(`Entry 2, field ${message}`);
});

it('reports only the first 20 errors', () => {
  expect(() => parseEntries(Array(1_000).fill({}))).toThrow(/Entry 20, .*\nShowing 20 of 1000 errors$/);
});
