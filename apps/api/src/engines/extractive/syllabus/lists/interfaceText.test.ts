import { expect, test } from 'vitest';
import { parseLines } from '../../../../../test/textFiles';
import { listDeadlines, parseItems } from '../../../../../test/syllabi';

const PAGES = {
  "Canvas's assignment list": `Upcoming Assignments
    Assignment
    Cell Model
    Available until Sep 16 at 5pm | Due Sep 14 at 5pm
    -/20 pts
    Discussion Topic
    Week 5 Discussion
    Not available until Sep 7 at 12am
    Due Sep 14 at 9am
    -/5 pts`,
  "Canvas's course summary": `Date\tDetails\tDue
    Mon Sep 14, 2026\tAssignment Cell Model\tdue by 5pm
    Discussion Topic Week 5 Discussion\tdue by 9am
    Fri Sep 18, 2026\tCalendar Event Office hours\t2pm to 3pm`,
  "Moodle's course page": `Cell Model
    Assignment
    Opened: Monday, 7 September 2026, 12:00 AM
    Due: Monday, 14 September 2026, 5:00 PM
    Mark as done
    Week 5 Discussion
    Forum
    Due: Monday, 14 September 2026, 9:00 AM`,
  "Moodle's timeline": `Monday, 14 September 2026
    17:00
    Cell Model
    Assignment is due · Cell Biology
    Add submission
    09:00
    Week 5 Discussion
    Forum is due · Cell Biology`,
  "Blackboard's content list": `Cell Model
    Due date: 9/14/26, 5:00 PM (EDT)
    Week 5 Discussion
    Due date: 9/14/26, 9:00 AM (EDT)`,
};

test.each(Object.entries(PAGES))('reads %s', async (_name, page) => {
  expect(await parseItems(parseLines(...page.split(/\n */)))).toMatchObject([
    { title: 'Cell Model', dueDate: '2026-09-14', dueTime: '17:00' },
    { title: 'Week 5 Discussion', dueDate: '2026-09-14', dueTime: '09:00' },
  ]);
});

test('counts a weekday from the day on which an e-mail was sent', async () => {
  const lines = [
    'Sent: Tuesday, September 8, 2026 4:12 PM',
    'Subject: Quiz 1',
    'HW 2 is due Friday.',
  ];

  expect(await parseItems(lines)).toMatchObject([{ dueDate: '2026-09-11', dueTime: null }]);
});

test("does not date a page's lines by the time at which it was printed", async () => {
  expect(await listDeadlines(['9/2/26, 10:44 AM\tCell Biology', 'Quiz 1'])).toEqual([]);
});
