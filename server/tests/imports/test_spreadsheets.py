import pytest

HEADER = "name,type,lat,lon"
ROW = "Sample Baie Été,anchorage,13.9665,-61.0275"


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"\ufeff{HEADER}\r\n{ROW}\r\n", id="byte-order mark and CRLF"),
        pytest.param(f"Club list, 2026\n\n{HEADER}\n,,,\n{ROW}\n\n", id="title and blank rows"),
        pytest.param(f"{HEADER},,\n{ROW},,\n{HEADER},,\n", id="blank columns, repeated header"),
        pytest.param(
            "sep=;\nNAME;Type;Latitude (°);Longitude (°)\n"
            "Sample Baie Été;Anchorage;13,9665;-61,0275",
            id="semicolons and decimal commas",
        ),
        pytest.param(
            "Lon\tLat\tName\tType\n061°01.65'W\t13°57.99'N\tSample Baie Été\tanchorage",
            id="tabs, degrees and minutes",
        ),
        pytest.param(
            "name,type,lat deg,lat min,N/S,lon deg,lon min,E/W\n"
            "Sample Baie Été,anchorage,13,57.99,N,61,1.65,W",
            id="coordinate parts in columns",
        ),
        pytest.param(
            'name, type, position\nSample Baie Été, anchorage, "13.9665, -61.0275"',
            id="position in one column",
        ),
    ],
)
def test_spreadsheet_variant_gives_the_same_place(import_text, list_places, text):
    result = import_text(text)

    assert [(p.name, p.lat, p.lon) for p in list_places()] == [
        ("Sample Baie Été", 13.9665, -61.0275)
    ]
    assert "0 skipped" in result.output


def test_optional_columns_are_parsed(import_text, list_places):
    import_text(
        f"{HEADER},Depth (ft),Seabed,Shelter,Services,Pump out,Laundry,VHF,Phone\n"
        f"{ROW},10-20,Sand,n ne,Wi-Fi; Water,✓,✗,Ch. 09,N/A"
    )

    [place] = list_places()
    assert (place.depth_min_m, place.depth_max_m, place.seabed) == (3.05, 6.1, "sand")
    assert place.shelter_from == ["N", "NE"]
    assert (place.services, place.amenities) == (["water", "wifi", "pump-out"], [])
    assert (place.vhf_channel, place.phone) == ("9", None)


def test_world_port_index_gives_ports_without_ship_depths(import_text, list_places):
    import_text(
        "World Port Index Number,Main Port Name,Alternate Port Name,Anchorage Depth (m),"
        "Supplies - Potable Water,Supplies - Diesel Oil,Latitude,Longitude\n"
        "1,Sample Port, ,0,Yes,Unknown,36.133333,-5.35"
    )

    [place] = list_places()
    assert (place.type, place.services, place.depth_min_m) == ("port", ["water"], None)
    assert (place.source, place.source_id) == ("World Port Index", "1")


def test_legacy_encoding_is_read_with_the_option(import_text, list_places):
    import_text(f"{HEADER}\n{ROW}", "--encoding", "cp1252", encoding="cp1252")

    assert list_places()[0].name == "Sample Baie Été"


def test_legacy_encoding_without_the_option_names_the_line_and_the_fix(import_text):
    result = import_text(f"{HEADER}\n{ROW}", encoding="cp1252")

    assert result.exit_code == 1
    assert "line 2" in result.output
    assert "--encoding cp1252" in result.output


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        (ROW, "Add a row that names the columns"),
        (f"{HEADER},latitude\n{ROW},13", "'lat' and 'latitude' both mean lat"),
        (f'{HEADER}\n"{ROW}\n{ROW}', "line 2: unexpected end of data"),
        (f"{HEADER},vhf,tel\nSample,port,43,5,7,1,,", "line 2 'Sample': 8 values for 6 columns"),
        (f"{HEADER}\n\nSample,port,43.41.8,7.1", "line 3 'Sample': latitude '43.41.8'"),
        (f"{HEADER}\nSample,port,7.127,43.5867", "check whether the two are swapped"),
        (f"{HEADER}\nSample,port,13.9665,61.0275", "needs a minus sign or W"),
        (f"{HEADER}\nSample,beach,43.5867,7.127", "type 'beach' is not one of"),
        ("name,lat,lon\nSample,43.5867,7.127", "pass --default-type"),
        (f"{HEADER}\n{'x' * 81},port,43.5867,7.127", "at most 80"),
        (f"{HEADER}\nSam\0ple,port,43.5867,7.127", "NUL"),
    ],
)
def test_unusable_input_names_its_cause(import_text, list_places, text, expected_message):
    result = import_text(text)

    assert expected_message in result.output
    assert list_places() == []


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("vhf_channel", "16/68"),
        ("depth", "8-3"),
        ("depth", "250"),
        ("phone", "12"),
        ("fuel", "ask"),
    ],
)
def test_invalid_optional_value_is_left_out_with_a_warning(import_text, list_places, column, value):
    result = import_text(f"{HEADER},{column}\n{ROW},{value}")

    assert f"line 2 'Sample Baie Été': {column} '{value}'" in result.output
    [place] = list_places()
    assert (place.vhf_channel, place.depth_max_m, place.phone, place.services) == (
        None,
        None,
        None,
        [],
    )
