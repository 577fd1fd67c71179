import type { KindCode, Point } from '@thataway/contract';

import type { Feature } from './feature';
import {
  isClosedGround,
  isEntrance,
  isPrivate,
  isReachedFromOutside,
  isSchool,
  isWalkable,
} from './rules/access';
import { dudReason } from './rules/duds';
import { kindOf } from './rules/kindTable';
import { formOf, isClosedLine, linesOf, type Shape, toShape } from './shape';
import type { DropReason } from './summary';
import type { WaySpool } from './waySpool';

/** Something that is a place by its tags. Its surroundings decide whether it stays. */
export interface Prospect {
  placeId: string;
  kind: KindCode;
  name: string;
  hasOwnName: boolean;
  openingHours: string | undefined;
  shape: Shape;
  isReachedFromOutside: boolean;
}

/** Land that no capsule may lead into. */
export interface Grounds {
  placeId: string;
  reason: Extract<DropReason, 'at a school' | 'private'>;
  shape: Shape;
}

/** One pass over a map, which sorts out what the importer needs from it. */
export class Survey {
  // By id, because osmium gives a closed way twice: as a line and as an area.
  readonly prospects = new Map<string, Prospect>();
  readonly rejected = new Map<string, DropReason>();
  readonly grounds = new Map<string, Grounds>();
  /** Squares and wide piers, where a walker can stand far from any line. */
  readonly walkableAreas: Shape[] = [];
  /** Lon, lat, lon, lat… */
  private readonly entrancePositions: number[] = [];

  constructor(readonly ways: WaySpool) {}

  add(feature: Feature): void {
    this.addWay(feature);
    this.addProspect(feature);
    this.addGrounds(feature);
    const { tags, geometry } = feature;
    if (geometry.type === 'Point' && isEntrance(tags) && !isPrivate(tags)) {
      this.entrancePositions.push(geometry.coordinates[0], geometry.coordinates[1]);
    }
  }

  *entrances(): Generator<Point> {
    const positions = this.entrancePositions;
    for (let i = 0; i < positions.length; i += 2) {
      yield { lon: positions[i]!, lat: positions[i + 1]! };
    }
  }

  private addWay({ placeId, tags, geometry }: Feature): void {
    if (geometry.type === 'Point' || !isWalkable(tags)) return;
    for (const line of linesOf(geometry)) this.ways.add(line);
    // A closed way is a loop, such as a roundabout, unless it says that it is an area.
    const isFilled = tags.area === 'yes' || placeId.startsWith('osm-r');
    if (isFilled && formOf(geometry) === 'area') this.walkableAreas.push(toShape(geometry));
  }

  private addProspect({ placeId, tags, geometry }: Feature): void {
    const match = kindOf(tags);
    if (!match || this.prospects.get(placeId)?.shape.form === 'area') return;
    const ownName = tags.name?.trim();
    const name = ownName || match.plainName;
    const shape = toShape(geometry);
    const reason = dudReason(tags, match.kind, shape);
    if (reason || !name) {
      this.rejected.set(placeId, reason ?? 'unnamed');
      return;
    }
    this.prospects.set(placeId, {
      placeId,
      kind: match.kind,
      name,
      hasOwnName: name === ownName,
      openingHours: tags.opening_hours,
      shape,
      isReachedFromOutside: isReachedFromOutside(tags),
    });
  }

  private addGrounds({ placeId, tags, geometry }: Feature): void {
    const reason = isSchool(tags) ? 'at a school' : 'private';
    if (reason === 'private' && !isClosedGround(tags)) return;
    const shape = toShape(geometry);
    // An outline that crosses itself comes only as a line, and still encloses its grounds.
    if (isClosedLine(shape)) shape.form = 'area';
    if (reason === 'at a school' || shape.form === 'area') {
      this.grounds.set(placeId, { placeId, reason, shape });
    }
  }
}
