from pydantic import Field

from roadstead.schemas import ResponseSchema


class PlaceIndexManifest(ResponseSchema):
    generation: str = Field(description="Versions of different generations are not comparable")
    cell_key_deltas: list[int] = Field(description="Each key minus the previous key, ascending")
    cell_versions: list[int]


class PlaceIndexColumns(ResponseSchema):
    """One array per field of PlaceSummary, with one element per place."""

    cell_key: list[int]
    id: list[int]
    name: list[str]
    type: list[int] = Field(description="Index in the enumeration")
    lat_offset: list[int] = Field(description="North of the cell's corner, in 0.00001°")
    lon_offset: list[int] = Field(description="East of the cell's corner, in 0.00001°")
    region: list[int] = Field(description="Index in `regions`")
    depth_min_m: list[float | None]
    depth_max_m: list[float | None]
    seabed: list[int | None] = Field(description="Index in the enumeration")
    shelter_from: list[int] = Field(description="Bit mask in enumeration order")
    estimated_shelter_from: list[int] = Field(description="Bit mask in enumeration order")
    services: list[int] = Field(description="Bit mask in enumeration order")
    amenities: list[int] = Field(description="Bit mask in enumeration order")
    vhf_channel: list[str | None]
    average_rating: list[float | None]
    review_count: list[int]
    popularity_bucket: list[int]
    warning_count: list[int]
    has_prohibition: list[bool]
    cover_photo_key: list[str | None]


class PlaceIndexRegion(ResponseSchema):
    country_code: str
    country_name: str
    time_zone: str


class PlaceIndexCells(ResponseSchema):
    cell_keys: list[int]
    cell_versions: list[int]
    regions: list[PlaceIndexRegion]
    columns: PlaceIndexColumns
