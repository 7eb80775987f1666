import { auth } from './auth';
import { calendar } from './calendar';
import { calendarSync } from './calendarSync';
import { classes } from './classes';
import { common } from './common';
import { courseCalendar } from './courseCalendar';
import { errors } from './errors';
import { flashcards } from './flashcards';
import { grades } from './grades';
import { home } from './home';
import { items } from './items';
import { materials } from './materials';
import { onboarding } from './onboarding';
import { progress } from './progress';
import { quiz } from './quiz';
import { readiness } from './readiness';
import { recording } from './recording';
import { reminders } from './reminders';
import { review } from './review';
import { search } from './search';
import { settings } from './settings';
import { shell } from './shell';
import { studyPlan } from './studyPlan';
import { studySets } from './studySets';
import { syncProblems } from './syncProblems';
import { terms } from './terms';
import { tutor } from './tutor';
import { upgrade } from './upgrade';
import { uploads } from './uploads';

export const en = {
  auth,
  calendar,
  calendarSync,
  classes,
  common,
  courseCalendar,
  errors,
  flashcards,
  grades,
  home,
  items,
  materials,
  onboarding,
  progress,
  quiz,
  readiness,
  recording,
  reminders,
  review,
  search,
  settings,
  shell,
  studyPlan,
  studySets,
  syncProblems,
  terms,
  tutor,
  upgrade,
  uploads,
};
