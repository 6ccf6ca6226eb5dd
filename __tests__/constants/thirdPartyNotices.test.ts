import { readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';
import { LICENSE_GROUPS, type ThirdPartyComponent } from '../../src/constants/thirdPartyNotices';

function coversPackage(
  { name, packages = name.split(', ') }: ThirdPartyComponent,
  packageName: string,
) {
  const scope = `${packageName.split('/')[0]}/`;
  return packages.includes(packageName) || packages.includes(scope);
}

test.each(Object.keys(dependencies))('%s has a notice under its own license', (packageName) => {
  const manifest = JSON.parse(readFileSync(`node_modules/${packageName}/package.json`, 'utf8'));
  const group = LICENSE_GROUPS.find(({ components }) =>
    components.some((component) => coversPackage(component, packageName)),
  );
  expect(manifest.license.split(' AND ')).toContain(group?.license);
});
