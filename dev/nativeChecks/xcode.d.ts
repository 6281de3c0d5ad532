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

  export interface NativeTarget {
    name: string;
    productType: string;
    productReference: string;
    buildConfigurationList: string;
    buildPhases: ObjectReference[];
    dependencies: ObjectReference[];
  }

  export interface ProjectObjects {
    PBXBuildFile: Section<{ fileRef: string }>;
    PBXCopyFilesBuildPhase?: Section<BuildPhase & { dstSubfolderSpec: number }>;
    PBXFileReference: Section<FileElement>;
    PBXGroup: Section<FileElement>;
    PBXNativeTarget: Section<NativeTarget>;
    PBXProject: Section<{ mainGroup: string }>;
    PBXResourcesBuildPhase: Section<BuildPhase>;
    PBXSourcesBuildPhase: Section<BuildPhase>;
    PBXTargetDependency?: Section<{ target: string }>;
    XCBuildConfiguration: Section<{ buildSettings: Record<string, unknown> }>;
    XCConfigurationList: Section<{ buildConfigurations: ObjectReference[] }>;
  }

  export function project(filePath: string): {
    parseSync(): { hash: { project: { objects: ProjectObjects } } };
  };
}
