/** Converts `camelCase` or `snake_case` to `PascalCase`. */
export function toPascalCase(name: string): string {
  return name.replace(/(?:^|_)(.)/g, (_match, letter: string) => letter.toUpperCase());
}

export function formatFloat(value: number): string {
  return Number.isInteger(value) ? `${value}.0f` : `${value}f`;
}

export function formatEnum(name: string, members: readonly string[]): string {
  return `enum class ${name} : std::uint8_t { ${members.join(', ')} };`;
}

export function formatHeader(includes: readonly string[], bodyLines: readonly string[]): string {
  return [
    '// Generated from the TypeScript source by `npm run generate`. Do not edit.',
    '// clang-format off',
    '#pragma once',
    '',
    ...includes.map((include) => `#include ${include}`),
    '',
    'namespace nilas {',
    '',
    ...bodyLines,
    '',
    '}  // namespace nilas',
    '',
  ].join('\n');
}
