import type { Href } from 'expo-router';
import { serializeScope, type StudyScope } from '../studySets/studyScope';

export function getQuizHref(scope: StudyScope): Href {
  return { pathname: '/quiz', params: serializeScope(scope) };
}
