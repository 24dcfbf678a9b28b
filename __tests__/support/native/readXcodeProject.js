import path from 'node:path';
import xcode from 'xcode';

function removeQuotes(value = '') {
  return String(value).replace(/^"|"$/g, '');
}

/** Parses project.pbxproj into the facts that the tests compare. Paths start at the project root. */
export function readXcodeProject() {
  const { objects, rootObject } = xcode
    .project('ios/Tintbench.xcodeproj/project.pbxproj')
    .parseSync().hash.project;
  const objectsById = Object.assign({}, ...Object.values(objects));
  const project = objectsById[rootObject];
  const target = objectsById[project.targets[0].value];

  const filePathsById = new Map();
  function collectFilePaths(id, directory) {
    const { path: relativePath, children } = objectsById[id];
    const fullPath = path.join(directory, removeQuotes(relativePath));
    filePathsById.set(
      id,
      children?.flatMap(child => collectFilePaths(child.value, fullPath)) ?? [
        fullPath,
      ],
    );
    return filePathsById.get(id);
  }
  collectFilePaths(project.mainGroup, 'ios');

  function listPhaseFiles(phaseType) {
    const phase = target.buildPhases
      .map(({ value }) => objectsById[value])
      .find(({ isa }) => isa === phaseType);
    return phase.files.flatMap(({ value }) =>
      filePathsById.get(objectsById[value].fileRef),
    );
  }

  return {
    knownRegions: project.knownRegions.map(removeQuotes),
    resourcePaths: listPhaseFiles('PBXResourcesBuildPhase'),
    sourcePaths: listPhaseFiles('PBXSourcesBuildPhase'),
    targetSettings: objectsById[
      target.buildConfigurationList
    ].buildConfigurations.map(({ value }) => objectsById[value].buildSettings),
  };
}
