from collections.abc import Sequence
from dataclasses import dataclass

from coaching.faults import Fault, rank_faults
from coaching.profiles import Profile, fit_profile
from coaching.samples import Band, Sample

MIN_PUTT_COUNT = 20


@dataclass(frozen=True)
class Report:
    window_days: int
    putts_needed: int
    faults: list[Fault]
    overall: Profile
    bands: list[Profile]


def build_report(*, samples: Sequence[Sample], window_days: int) -> Report:
    overall = fit_profile(samples, band=None)
    bands = [fit_profile(samples, band) for band in Band]
    putts_needed = max(MIN_PUTT_COUNT - len(samples), 0)
    return Report(
        window_days=window_days,
        putts_needed=putts_needed,
        faults=[] if putts_needed else rank_faults(overall, bands),
        overall=overall,
        bands=bands,
    )
