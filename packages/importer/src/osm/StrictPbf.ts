import Pbf from "pbf";

/** A protobuf reader that throws at the end of its buffer, where `Pbf` would keep reading. */
export class StrictPbf extends Pbf {
  override readVarint(isSigned?: boolean): number {
    if (this.pos >= this.length) throw new RangeError("protobuf message is truncated");
    return super.readVarint(isSigned);
  }

  override readFields<Result>(
    readField: (tag: number, result: Result, pbf: Pbf) => void,
    result: Result,
    end = this.length,
  ): Result {
    super.readFields(readField, result, end);
    if (this.pos !== end) throw new RangeError("protobuf field overruns its message");
    return result;
  }
}
