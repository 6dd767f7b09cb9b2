def import_places() -> None:
    raise NotImplementedError
