/** The part of the untyped `xcode` package that the checks read. Strings keep their quotes. */
declare module 'xcode' {
  interface ObjectReference {
    value: string;
  }

  /** A group, which has `children`, or a file reference. */
  export interface FileElement {
    path?: string;
    sourceTree: string;
    children?: ObjectReference[];
  }

  /** Objects by id. Each `{id}_comment` key holds a string. */
  export type Section<Value> = Record<string, Value | string>;

  interface BuildPhase {
    files: ObjectReference[];
  }

  export interface ProjectObjects {
    PBXBuildFile: Section<{ fileRef: string }>;
    PBXFileReference: Section<FileElement>;
    PBXGroup: Section<FileElement>;
    PBXNativeTarget: Section<{ buildPhases: ObjectReference[] }>;
    PBXProject: Section<{ mainGroup: string }>;
    PBXResourcesBuildPhase: Section<BuildPhase>;
    PBXSourcesBuildPhase: Section<BuildPhase>;
    XCBuildConfiguration: Section<{ buildSettings: Record<string, unknown> }>;
  }

  export function project(filePath: string): {
    parseSync(): { hash: { project: { objects: ProjectObjects } } };
  };
}
