import { join } from 'node:path';

import { parse } from '@bacons/xcode/json';

import { readText } from './projectFiles';

const { objects, rootObject } = parse(readText('ios/Nilas.xcodeproj/project.pbxproj'));
const project = objects[rootObject];

/** Yields the id and path of each file below a group. Products and system frameworks have none. */
function* walkFiles(objectId: string, directory: string): Generator<[string, string]> {
  const { children, path = '', sourceTree } = objects[objectId];
  // `pod install` adds the Pods group, whose files it generates.
  if (sourceTree !== '<group>' || path === 'Pods') return;
  if (children === undefined) yield [objectId, join(directory, path)];
  for (const childId of children ?? []) yield* walkFiles(childId, join(directory, path));
}

const pathsByFileId = new Map(walkFiles(project.mainGroup, 'ios'));

function findByName(objectIds: string[], name: string) {
  return objectIds.map((objectId) => objects[objectId]).find((object) => object.name === name);
}

function getReleaseSettings({ buildConfigurationList }) {
  return findByName(objects[buildConfigurationList].buildConfigurations, 'Release').buildSettings;
}

export function getObject(objectId: string) {
  return objects[objectId];
}

export function listReferencedPaths(): string[] {
  return [...pathsByFileId.values()];
}

export function readTarget(name: string) {
  const target = findByName(project.targets, name);
  const phases = target.buildPhases.map(getObject);
  const listFileIds = (phaseType: string): string[] =>
    phases.find(({ isa }) => isa === phaseType)?.files.map((id) => objects[id].fileRef) ?? [];
  return {
    settings: { ...getReleaseSettings(project), ...getReleaseSettings(target) },
    sourcePaths: listFileIds('PBXSourcesBuildPhase').map((id) => pathsByFileId.get(id)!),
    resourcePaths: listFileIds('PBXResourcesBuildPhase').map((id) => pathsByFileId.get(id)!),
    embeddedProducts: listFileIds('PBXCopyFilesBuildPhase').map((id) => objects[id].path),
    dependencyNames: target.dependencies.map((id) => objects[objects[id].target].name),
  };
}
