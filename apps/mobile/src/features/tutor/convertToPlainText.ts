import { MarkedLexer, type Token, type Tokens } from 'react-native-marked';

function getTokenText(token: Token): string {
  if (token.type === 'list')
    return `\n${(token as Tokens.List).items.map((item) => `• ${getTokenText(item)}`).join('\n')}`;
  if ('tokens' in token && token.tokens) return token.tokens.map(getTokenText).join('');
  return 'text' in token ? String(token.text) : token.raw;
}

export function convertToPlainText(markdown: string): string {
  return MarkedLexer(markdown).map(getTokenText).join('\n').replace(/\n+/g, '\n').trim();
}
