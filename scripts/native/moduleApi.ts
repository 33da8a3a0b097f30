import ts from 'typescript';

import { findCaptures } from './prebuiltProject';

/** What JavaScript sees of a native module. Each list is sorted. */
export interface ModuleApi {
  names: string[];
  functions: string[];
  asyncFunctions: string[];
  events: string[];
}

type Member = ts.ClassElement | ts.TypeElement;

function isOnPlatform(member: Member, platform: 'ios' | 'android'): boolean {
  const tag = ts.getJSDocTags(member).find(({ tagName }) => tagName.text === 'platform');
  return tag === undefined || tag.comment === platform;
}

function isAsync(member: Member): boolean {
  return ts.isMethodDeclaration(member) && member.type?.getText().startsWith('Promise<') === true;
}

/**
 * Reads a module's index.ts: the methods of its declared class, and the members of its type named
 * `…Events`. A member tagged `@platform ios` or `@platform android` exists on that platform only.
 */
export function parseDeclaredApi(source: string, platform: 'ios' | 'android'): ModuleApi {
  const { statements } = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const methods = statements.filter(ts.isClassDeclaration).flatMap(({ members }) => [...members]);
  const events = statements
    .filter(ts.isTypeAliasDeclaration)
    .filter(({ name }) => name.text.endsWith('Events'))
    .flatMap(({ type }) => (ts.isTypeLiteralNode(type) ? [...type.members] : []));
  const listNames = (members: Member[]): string[] =>
    members
      .filter((member) => isOnPlatform(member, platform))
      .map(({ name }) => String(name?.getText()))
      .sort();

  return {
    names: findCaptures(source, /requireNativeModule<\w+>\('(\w+)'\)/g),
    functions: listNames(methods.filter((method) => !isAsync(method))),
    asyncFunctions: listNames(methods.filter(isAsync)),
    events: listNames(events),
  };
}

/** Reads an Expo module definition, whose syntax is the same in Swift and Kotlin. */
export function parseNativeApi(source: string): ModuleApi {
  return {
    names: findCaptures(source, /\bName\("(\w+)"\)/g),
    functions: findCaptures(source, /\bFunction(?:<.*>)?\("(\w+)"/g),
    asyncFunctions: findCaptures(source, /\bAsyncFunction(?:<.*>)?\("(\w+)"/g),
    events: findCaptures(findCaptures(source, /\bEvents\((.*?)\)/gs).join(), /"(\w+)"/g),
  };
}
