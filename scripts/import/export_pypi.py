"""Usage: export_pypi.py OUTPUT_DIRECTORY < WORDS

Copies PyThaiNLP's word lists to OUTPUT_DIRECTORY, and appends the raw tltk and thaiphon
transcription of each new word on standard input to transcriptions.tsv in that directory.
"""

import re
import shutil
import sys
from collections.abc import Callable
from importlib.resources import files
from multiprocessing import Pool
from pathlib import Path

import thaiphon
import tltk

LIST_NAMES = [
    "words_th.txt",
    "tnc_freq.txt",
    "ttc_freq.txt",
    "th_en_transliteration_v1.4.tsv",
]

# tltk compiles thousands of patterns per word; the default cache makes it 7 times slower.
re._MAXCACHE = 100_000


def try_transcribe(transcribe: Callable[[str], str], word: str) -> str:
    """Return an empty string when `transcribe` raises, as both tools do on irregular words."""
    try:
        return transcribe(word)
    except Exception:
        return ""


def format_row(word: str) -> str:
    tltk_output = try_transcribe(tltk.nlp.g2p, word)
    thaiphon_output = try_transcribe(lambda text: thaiphon.transcribe(text, scheme="ipa"), word)
    return f"{word}\t{tltk_output}\t{thaiphon_output}\n"


def export_data(output_directory: Path, words: list[str]) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for list_name in LIST_NAMES:
        shutil.copy(str(files("pythainlp.corpus") / list_name), output_directory)

    with open(output_directory / "transcriptions.tsv", "a+", encoding="utf-8") as output_file:
        output_file.seek(0)
        known_words = {line.split("\t")[0] for line in output_file}
        new_words = [word for word in words if word not in known_words]
        with Pool() as pool:
            output_file.writelines(pool.imap(format_row, new_words, chunksize=50))


if __name__ == "__main__":
    export_data(Path(sys.argv[1]), sys.stdin.read().split())
